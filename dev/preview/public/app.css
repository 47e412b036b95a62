html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

/*
 * react-native-safe-area-context measures env(safe-area-inset-*), which is 0 on
 * a desktop, as the padding of a hidden element. These are a phone's insets.
 */
body > [style*='safe-area-inset'] {
  padding: 44px 0 28px !important;
  transition: none !important;
}

@media (max-height: 600px) {
  body > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

@media (min-width: 700px) {
  body > [style*='safe-area-inset'] {
    padding: 24px 0 20px !important;
  }
}

.system-dialog,
.notification {
  color-scheme: var(--system-color-scheme);
  box-sizing: border-box;
  border: 0;
  background: light-dark(#f7f8fc, #2b303a);
  color: light-dark(#121820, #f2f4f7);
  font: 16px/22px Roboto, sans-serif;
}

.system-dialog {
  width: min(320px, 100% - 32px);
  padding: 24px;
  border-radius: 28px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog form {
  display: grid;
  gap: 6px;
}

.system-dialog h2 {
  margin: 0 0 14px;
  font-size: 18px;
  font-weight: 500;
  line-height: 25px;
  text-align: center;
}

.system-dialog :is(button, input) {
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}

.system-dialog input {
  margin-bottom: 10px;
  border: 1px solid #7c8491;
}

.system-dialog button {
  background: light-dark(#d9e4f5, #3c4c66);
  color: inherit;
  font-weight: 500;
  cursor: pointer;
}

.notification {
  position: fixed;
  top: 48px;
  left: 8px;
  z-index: 10000;
  display: grid;
  width: calc(100% - 16px);
  padding: 14px 18px;
  border-radius: 22px;
  box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
  font-size: 15px;
  text-align: start;
  cursor: pointer;
}
