import { readdir } from 'node:fs/promises';

const SCENE_DIRECTORY = new URL('./', import.meta.url);

/**
 * Returns `{ name, drive }` for each entry of the `scenes` that the files named
 * `<area>Scenes.js` export, where `filePattern` matches the file's name.
 */
export async function loadScenes(filePattern) {
  const fileNames = (await readdir(SCENE_DIRECTORY)).filter(
    fileName => fileName.endsWith('Scenes.js') && filePattern.test(fileName),
  );
  const modules = await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, SCENE_DIRECTORY))),
  );
  return modules
    .flatMap(({ scenes = {} }) => Object.entries(scenes))
    .map(([name, drive]) => ({ name, drive }));
}
