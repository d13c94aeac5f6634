import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const inProject = (path: string) => join(__dirname, '../..', path);

export const readText = (path: string) => readFileSync(inProject(path), 'utf8');

export const FONT_FILES = readdirSync(inProject('assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);
