import type { Page } from '@playwright/test';

export const loneBar = (page: Page) => page.getByRole('region', { name: 'Lone Worker' });
export const alarmBanner = (page: Page) => page.getByRole('region', { name: 'Alarm' });
