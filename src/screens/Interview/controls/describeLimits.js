/**
 * Describes the inclusive limits of a `type` ('number' or 'date') question, or
 * returns '' when both are null.
 */
export function describeLimits(t, type, { min, max }, formatLimit) {
  if (min !== null && max !== null) {
    return t(`interview.limits.range.${type}`, {
      min: formatLimit(min),
      max: formatLimit(max),
    });
  }
  if (min !== null) {
    return t(`interview.limits.min.${type}`, { min: formatLimit(min) });
  }
  if (max !== null) {
    return t(`interview.limits.max.${type}`, { max: formatLimit(max) });
  }
  return '';
}
