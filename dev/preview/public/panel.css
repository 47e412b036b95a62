:root {
  color-scheme: light dark;
  --accent: light-dark(#085ca7, #8fbde8);
  --tint: light-dark(#e6eff6, #15283c);
  --border: light-dark(#e2e4ea, #2a323e);
  --secondary: light-dark(#5a626e, #a8b1be);
  background: light-dark(#e4e7ee, #0d1117);
  color: light-dark(#121820, #f2f4f7);
  font: 14px/20px Roboto, sans-serif;
}

.panel {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
  min-width: 0;
  max-width: 860px;
}

.column {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  min-width: 0;
}

.card {
  padding: 16px 16px 8px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: light-dark(#fff, #181e27);
  overflow-wrap: anywhere;
}

.card h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0 0 12px;
  font-size: 17px;
}

.icon {
  font-family: Ionicons;
  font-weight: 400;
}

h2 .icon {
  padding: 7px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--accent);
  font-size: 20px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
  min-height: 32px;
  padding: 7px 0;
  border-top: 1px solid var(--border);
}

.row > span:first-child {
  flex: 1 1 120px;
}

small {
  display: block;
  color: var(--secondary);
  font-size: 12px;
  line-height: 16px;
}

button,
select,
input {
  box-sizing: border-box;
  height: 32px;
  border-radius: 9px;
  font: inherit;
}

select,
input[type='text'] {
  min-width: 130px;
  max-width: 100%;
  padding: 0 6px;
  background: light-dark(#fff, #181e27);
  border: 1px solid light-dark(#b9bfca, #556070);
}

input[type='text'] {
  width: 130px;
}

button {
  padding: 0 12px;
  border: 0;
  background: var(--tint);
  color: var(--accent);
  font-weight: 500;
}

.button-group {
  display: flex;
  gap: 6px;
  font-size: 13px;
}

.button-group button {
  min-width: 62px;
  padding: 0 8px;
}

.button-group :first-child {
  width: 72px;
}

button:hover {
  filter: brightness(0.94);
}

button:active {
  filter: brightness(0.85);
}

button,
summary,
[role='switch'] {
  cursor: pointer;
}

[role='switch'] {
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #fff 9.5px, transparent 10.5px) left /
    26px no-repeat #7c8491;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: #1b6dbb;
  background-position: right;
}

.notice {
  margin: 0 0 10px;
  padding: 8px 12px;
  border-radius: 10px;
  background: light-dark(#e3f3e6, #14301b);
  color: light-dark(#086e19, #6ccb7a);
}

.notice[role='alert'] {
  background: light-dark(#fdebeb, #3c1a1c);
  color: light-dark(#c62828, #ff8f8f);
}

summary::after {
  content: 'Show';
  color: var(--accent);
  font-weight: 500;
}

[open] summary::after {
  content: 'Hide';
}

pre {
  max-height: 320px;
  margin: 0 0 10px;
  padding: 10px;
  overflow: auto;
  border-radius: 10px;
  background: light-dark(#f1f2f7, #0d1117);
  font-size: 12px;
  line-height: 16px;
}
