import path from 'node:path';
import { fileURLToPath } from 'node:url';
import hbs from 'hbs';
import { ICON_PATHS } from './icons.js';

const VIEWS_FOLDER = path.join(import.meta.dirname, 'views');
const ASSETS_FOLDER = path.join(import.meta.dirname, 'assets');
const TITLE_FONT = import.meta.resolve('@fontsource/kanit/files/kanit-latin-600-normal.woff2');

// An asset keeps its name across releases, so a browser asks whether its copy is still good.
const ASSET_OPTIONS = {
  prefix: '/assets',
  redirect: false,
  setHeaders: (response) => response.set('Cache-Control', 'no-cache'),
};

export function configurePages(app) {
  hbs.registerPartials(path.join(VIEWS_FOLDER, 'partials'));
  hbs.registerHelper('iconPath', (name) => ICON_PATHS[name]);
  app.setBaseViewsDir(VIEWS_FOLDER);
  app.setViewEngine('hbs');
  app.enable('view cache');

  app.useStaticAssets(ASSETS_FOLDER, ASSET_OPTIONS);
  app.useStaticAssets(path.dirname(fileURLToPath(TITLE_FONT)), ASSET_OPTIONS);
}
