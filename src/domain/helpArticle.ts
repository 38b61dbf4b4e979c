export type HelpArticleId =
  | 'getting-started'
  | 'cannot-connect'
  | 'counting-leds'
  | 'combos'
  | 'boot-sequence'
  | 'forgotten-code'
  | 'failed-update'
  | 'car-display'
  | 'voice-and-widgets'
  | 'backup'
  | 'safety';
