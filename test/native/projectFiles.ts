import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const inProject = (path: string) => join(__dirname, '../..', path);

export const readText = (path: string) => readFileSync(inProject(path), 'utf8');
