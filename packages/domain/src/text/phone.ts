const PHONE =
  /^(\+?[\d ().-]+?)(?:[\s,(]{0,3}(?:x|#|ext|extensi[oó]n|local|p|poste|anexo)[\s.:#]{0,3}(\d{1,6})\)?)?$/i;

export function isPhoneNumber(text: string): boolean {
  const [, number = ''] = PHONE.exec(text) ?? [];
  return /^\d{5,15}$/.test(number.replace(/\D/g, ''));
}

const extensionOf = (phone: string): string | undefined => PHONE.exec(phone)?.[2];

/** A text to a number with an extension would go to the switchboard, and never reach the person. */
export const takesTexts = (phone: string): boolean => extensionOf(phone) === undefined;

const digitsOf = (phone: string): string => phone.replace(PHONE, '$1').replace(/[^\d+]/g, '');

/** At a comma, a phone's dialler pauses before it keys the rest. */
export function callHref(phone: string): string {
  const extension = extensionOf(phone);
  return `tel:${digitsOf(phone)}${extension ? `,${extension}` : ''}`;
}

export const textHref = (phone: string): string => `sms:${digitsOf(phone)}`;
