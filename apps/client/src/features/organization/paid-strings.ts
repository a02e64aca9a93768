import { defineStrings } from '../../ui';

// The assistant shows the locked card in its form's language. The translations are model-made.
export const usePaidStrings = defineStrings('paid', {
  en: {
    locked: 'Locked',
    lockedFree: 'Your organization is on the Free plan, which does not include this.',
    lockedLapsed: 'Your organization’s Pro plan is not active.',
    askAdmin: 'Ask your admin about it.',
    changePlan: 'Change the plan',
    planUnknown: 'Connect once, so that this device can learn your organization’s plan.',
    tryAgain: 'Try again',
  },
  fr: {
    locked: 'Verrouillé',
    lockedFree: 'Votre organisation a le forfait gratuit, qui ne comprend pas cette fonction.',
    lockedLapsed: 'Le forfait Pro de votre organisation n’est pas actif.',
    askAdmin: 'Parlez-en à votre administrateur.',
    changePlan: 'Changer de forfait',
    planUnknown: 'Connectez-vous une fois au réseau pour que cet appareil connaisse votre forfait.',
    tryAgain: 'Réessayer',
  },
  es: {
    locked: 'Bloqueado',
    lockedFree: 'Su organización tiene el plan gratuito, que no incluye esta función.',
    lockedLapsed: 'El plan Pro de su organización no está activo.',
    askAdmin: 'Consulte a su administrador.',
    changePlan: 'Cambiar de plan',
    planUnknown: 'Conéctese una vez para que este dispositivo conozca el plan de su organización.',
    tryAgain: 'Reintentar',
  },
});
