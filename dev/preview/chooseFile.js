/** Presses `button`, and answers the picker that it opens with `file`. */
export async function chooseFile(button, file) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(file);
}
