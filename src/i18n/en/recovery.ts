export const recovery = {
  title: 'Something went wrong',
  message: 'Ausculta stopped unexpectedly. Your saved progress is safe.',
  restart: 'Restart Ausculta',
  support: 'If it happens again, write to {{email}}.',
};
