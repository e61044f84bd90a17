import { expect } from '@playwright/test';
import type { GpsSignal } from '../../dev/fakes/fieldStore';
import type { MainSystem } from './mainSystem';
import type { Phone } from './phone';
import { openAgenda } from './records';

export function getCamera(phone: Phone) {
  return phone.app.getByTestId('barcode-camera');
}

/** Holds a label in front of the running camera. */
export async function scanCode(phone: Phone, code: string) {
  await expect(getCamera(phone)).toBeVisible();
  await phone.panel.getByLabel('Barcode or record key').fill(code);
  await phone.panel.getByRole('button', { name: 'Show to camera' }).click();
}

export async function setGpsSignal(phone: Phone, signal: GpsSignal) {
  await phone.panel.getByLabel('GPS signal').selectOption(signal);
}

export async function chooseOption(phone: Phone, fieldLabel: string, optionName: string) {
  await phone.getButton(fieldLabel).click();
  await phone.app.getByRole('radio', { name: optionName }).click();
  await expect(phone.getSheet()).toBeHidden();
}

export async function openNewServiceOrder(phone: Phone) {
  await openAgenda(phone, 'Service orders');
  await phone.getButton('New record').click();
}

export async function openBatchTransfer(phone: Phone) {
  await phone.openTab('Scan');
  await phone.getButton('Batch transfer').click();
}

/** Starts on the asset's detail and returns there. */
export async function transferOpenAsset(phone: Phone, location: string) {
  await phone.getButton('Transfer').click();
  await chooseOption(phone, 'Location', location);
  await phone.getButton('Transfer').click();
  await expect(phone.getText('1 asset transferred')).toBeVisible();
}

/** Transfers an asset to Warehouse B while the main system moves it to Van 3, and opens the review. */
export async function openTransferConflict(phone: Phone, mainSystem: MainSystem) {
  const asset = await mainSystem.createRecord('asset-1');
  await phone.signIn('mhorak');
  await phone.openRecord(asset);
  await phone.setConnection('offline');
  await transferOpenAsset(phone, 'Warehouse B');
  await mainSystem.updateRecord(asset.id, { values: { location: 'Van 3' } });
  await phone.setConnection('wifi');
  await phone.getButton('Review transfer').click();
  return asset;
}

/** Opens the map of a new agenda with one service order at each of `sites`, and returns the orders. */
export async function openMapOfSites(
  phone: Phone,
  mainSystem: MainSystem,
  sites: (object | null)[],
) {
  const agenda = await mainSystem.createAgenda('service-orders');
  const user = await mainSystem.createUser({ agendaIds: [agenda.id], rights: agenda.rights });
  const orders = await Promise.all(
    sites.map((site, index) =>
      mainSystem.createRecord(`order-${index + 1}`, { agendaId: agenda.id, values: { site } }),
    ),
  );
  await phone.signIn(user.systemLogin);
  await openAgenda(phone, 'Service orders');
  await phone.getButton('Show on map').click();
  return orders;
}
