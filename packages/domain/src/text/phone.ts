const PHONE =
  /^(\+?[\d ().-]+?)(?:[\s,(]{0,3}(?:x|#|ext|extensi[oó]n|local|p|poste|anexo)[\s.:#]{0,3}(\d{1,6})\)?)?$/i;

export function isPhoneNumber(text: string): boolean {
  const [, number = ''] = PHONE.exec(text) ?? [];
  return /^\d{5,15}$/.test(number.replace(/\D/g, ''));
}

export const withoutExtension = (phone: string): string => phone.replace(PHONE, '$1');

const digitsOf = (phone: string): string => withoutExtension(phone).replace(/[^\d+]/g, '');

/** At a comma, a phone's dialler pauses before it keys the rest. */
export function callHref(phone: string): string {
  const extension = PHONE.exec(phone)?.[2];
  return `tel:${digitsOf(phone)}${extension ? `,${extension}` : ''}`;
}

export const textHref = (phone: string): string => `sms:${digitsOf(phone)}`;
