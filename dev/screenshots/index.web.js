import { createBrowserServices } from '../browser/createBrowserServices.js';
import { SceneDriver } from './SceneDriver.js';

window.sceneDriver = createBrowserServices().then(SceneDriver.create);
