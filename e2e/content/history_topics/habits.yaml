- id: smoking
  label: { en: Smoking, fr: Tabac }
  default_reply: { en: I have never smoked., fr: Je n’ai jamais fumé. }
  keywords: { en: [smoke], fr: [fumer] }
