import type { HelpArticles } from '../../domain/helpArticle';

const BIND_STEP = 'Connect, then turn on “Bind for widgets/car display” on Device.';

export const WIDGET_ARTICLES = {
  'car-display': {
    title: 'Your car’s display',
    summary: 'Controls and six effects on its screen',
    keywords: 'CarPlay Android Auto head unit slots widgets',
    sections: [
      {
        heading: 'Set up Prowlight',
        steps: [
          BIND_STEP,
          'In Settings, check that “Enable car display” is on.',
          'Open “Car display” and tap a slot to fill it.',
        ],
        paragraphs: [
          'A slot can’t hold a phone-timed combo, a boot-only effect or anything your controller can’t run.',
        ],
      },
      { heading: 'Add the widgets to your car', guideTopic: 'Car' },
      {
        heading: 'If a tap does nothing',
        paragraphs: [
          'The widget shows the reason in its top line. Your phone sends each command, so it needs Bluetooth on and the controller in range.',
          'Prowlight appears among the car’s widgets, not in its list of apps.',
        ],
      },
    ],
  },
  'voice-and-widgets': {
    title: 'Voice and widgets',
    summary: 'Change the lights without opening the app',
    keywords: 'Siri Google Gemini assistant shortcuts home screen bind bound',
    sections: [
      {
        heading: 'Bind a controller first',
        paragraphs: [`${BIND_STEP} Shortcuts and widgets always use that one controller.`],
      },
      {
        heading: 'Use your voice',
        paragraphs: [
          'You can turn the lights on and off, make them brighter or dimmer, and apply a favorite or a car slot. “Shortcuts and widgets” in Settings lists every action, with the steps for your phone.',
        ],
      },
      { heading: 'Add a widget', guideTopic: 'Widget' },
      {
        heading: 'If an action fails',
        paragraphs: [
          '“No controller bound” means that you need to bind one, as above.',
          '“Controller not reachable” means that it has no power or is out of range, or that Bluetooth is off or not allowed.',
          '“Open Prowlight to enter the pairing code” means that the code was changed. Connect once in the app.',
        ],
      },
    ],
  },
} satisfies Partial<HelpArticles>;
