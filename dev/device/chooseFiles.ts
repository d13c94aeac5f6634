/** The browser's file chooser. Resolves to no files when the user cancels. */
export async function chooseFiles(options: {accept?: string; multiple?: boolean} = {}) {
  const chooser = document.createElement('input');
  Object.assign(chooser, {type: 'file', hidden: true, ...options});
  document.body.append(chooser);
  await new Promise(resolve => {
    chooser.onchange = chooser.oncancel = resolve;
    chooser.click();
  });
  chooser.remove();
  return [...(chooser.files ?? [])];
}
