import { sheet } from './locators';

export const queueRows = (page) => sheet(page).getByTestId('queue row');
