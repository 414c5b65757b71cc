import { builtGazetteer } from '../../../../../gazetteer/testing/built';
import { openNodeDatabase } from '../../../../platform/node/database';
import { createGazetteer } from '..';

const path = await builtGazetteer();

export const openReal = async () => openNodeDatabase(path, { readOnly: true });

/** The file as it was last built. Tests of it must hold both with Geolonia's towns and without. */
export const gazetteer = createGazetteer(openReal);
