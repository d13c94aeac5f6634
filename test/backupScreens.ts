import {tap, type} from './app';

export async function exportBackup(device, password = '') {
  await tap('Settings', 'tab');
  await tap('Export backup');
  await type('Password', password);
  await tap('Export');
  return [...device.phone.documents.saved.values()].at(-1);
}

export async function pickBackup(device, file) {
  device.phone.documents.toPick = file;
  await tap('Settings', 'tab');
  await tap('Import backup');
}

export async function importBackup(device, file) {
  await pickBackup(device, file);
  await tap('Import');
}
