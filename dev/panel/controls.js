import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export function Icon({ name }) {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

export function Card({ icon, title, children }) {
  return (
    <section className="card" aria-label={title}>
      <h2>
        <Icon name={icon} />
        {title}
      </h2>
      {children}
    </section>
  );
}

export function Row({ as: Element = 'div', label, hint, children }) {
  return (
    <Element className="row">
      <span>
        {label}
        <small>{hint}</small>
      </span>
      {children}
    </Element>
  );
}

export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Row as="label" label={label} hint={hint}>
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </Row>
  );
}

/** `choices` is a list of `[value, label]`. */
export function SelectRow({ label, choices, value, onChange }) {
  return (
    <Row as="label" label={label}>
      <select
        value={value}
        onChange={event => onChange(choices[event.target.selectedIndex][0])}
      >
        {choices.map(([choiceValue, choiceLabel]) => (
          <option key={choiceValue} value={choiceValue}>
            {choiceLabel}
          </option>
        ))}
      </select>
    </Row>
  );
}
