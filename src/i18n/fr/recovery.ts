import type { recovery as english } from '../en/recovery';
import type { Translation } from '../translation';

export const recovery: Translation<typeof english> = {
  title: 'Un problème est survenu',
  message: 'Ausculta a dû s’interrompre. Votre progression enregistrée est intacte.',
  restart: 'Relancer Ausculta',
  support: 'Si cela se reproduit, écrivez à {{email}}.',
};
