import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {checkAutolinking, checkCodegen} from './nativeWiring';
import {makeReleaseBundle} from './releaseBundle';

const OUTPUT = 'build/phone';

rmSync(OUTPUT, {recursive: true, force: true});
checkAutolinking();
checkCodegen(join(OUTPUT, 'codegen'));
makeReleaseBundle('android', join(OUTPUT, 'android'));
makeReleaseBundle('ios', join(OUTPUT, 'ios'));
