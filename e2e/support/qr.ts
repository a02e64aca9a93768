import type { Page } from '@playwright/test';
import { attach, png } from './files';
import { button } from './steps';

export const myCode = (page: Page) => page.getByRole('img', { name: 'Your qualification code' });

export const scanPicture = (page: Page, picture: Buffer) =>
  attach(button(page, 'Choose picture'), png(picture));
