import { expect } from 'vitest';
import type { Device } from './device';

const FAULTS = {
  'items that no search finds': 'select id from items where seq not in (select seq from itemSearch)',
  'items that could be saved twice': 'select id from items where id not in (select itemId from linkIdentities)',
  'items pending with no job': `select id from items
    where fetchStatus = 'pending' and id not in (select itemId from fetchJobs)`,
  'covers that are not among the pictures': `select id from items
    where localThumbPath is not null and localThumbPath not in (select name from images where itemId = id)`,
  'links both waiting and saved': 'select id from inbox where id in (select id from items)',
  'tags on no item': 'select name from tags where id not in (select tagId from itemTags)',
  'tags counted wrongly': 'select name from tags where uses != (select count(*) from itemTags where tagId = id)',
  'plans with gaps': 'select planId from planStops group by planId having max(position) + 1 != count(*)',
  'broken references': 'pragma foreign_key_check',
};

/** What must hold of any library, whatever has been done to it. */
export async function expectSound(device: Device) {
  expect(await device.sql('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  for (const [fault, sql] of Object.entries(FAULTS)) expect(await device.sql(sql), fault).toEqual([]);
}
