export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  /** Shows the whole of a screen that scrolls. */
  tall: { width: 390, height: 1700 },
};

/** Scenes are driven in this variant, so their locators are in English. */
export const BASE_VARIANT = { size: 'phone', scheme: 'light', language: 'en' };

export function listVariants({ size, scheme, language }) {
  return language.flatMap(languageCode =>
    size.flatMap(sizeName =>
      scheme.map(schemeName => ({
        size: sizeName,
        scheme: schemeName,
        language: languageCode,
      })),
    ),
  );
}

export function formatVariant({ size, scheme, language }, fontScale) {
  return [
    size,
    scheme,
    language !== BASE_VARIANT.language && language,
    fontScale !== 1 && `x${fontScale}`,
  ]
    .filter(Boolean)
    .join('-');
}
