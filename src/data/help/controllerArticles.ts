import type { HelpArticles } from '../../domain/helpArticle';

export const CONTROLLER_ARTICLES = {
  'cannot-connect': {
    title: 'Can’t connect',
    summary: 'The controller isn’t found or drops out',
    keywords:
      'cannot cant won’t wont connecting connection Bluetooth scan permission not reachable responding',
    sections: [
      {
        heading: 'Check these in order',
        steps: [
          'Switch the car on, so that the controller has power.',
          'Move close to the controller. A car’s metal shortens Bluetooth’s range.',
          'Turn Bluetooth on, and allow Prowlight to use it in your phone’s settings.',
          'Close Prowlight on other phones. A controller takes two at a time.',
          'Switch the controller’s power off and on, then try again.',
        ],
        paragraphs: [
          'On Android, the permission is called Nearby devices. Android 11 and older need Location allowed and turned on instead.',
        ],
      },
      {
        heading: 'If the controller was reset',
        paragraphs: [
          'Your phone still has the old pairing. Remove the controller in your phone’s Bluetooth settings, then connect again in Prowlight.',
        ],
      },
      {
        heading: 'If it doesn’t reconnect',
        paragraphs: [
          'Prowlight reconnects by itself while it’s open, unless you tapped “Disconnect” or closed the pairing code prompt. Tap “Connect” on Device to start again.',
        ],
      },
      {
        heading: 'If the controller is refused',
        paragraphs: [
          '“Incompatible controller” means that it doesn’t work with this app. “Update Prowlight” means that it needs a newer version of the app.',
        ],
      },
    ],
  },
  'forgotten-code': {
    title: 'Forgotten pairing code',
    summary: 'Wrong codes, lockouts and resets',
    keywords: 'forgot my PIN password passcode locked lost',
    sections: [
      {
        heading: 'Before you reset',
        paragraphs: [
          'Only the controller knows the code. Prowlight never stores it, so it can’t show it to you. A phone that has already entered it keeps working.',
          'Zeros at the start count. After five wrong codes in a row, the controller takes none for five minutes.',
          'If a change of code wasn’t confirmed, either the old or the new one applies. Try both.',
        ],
      },
      {
        heading: 'Reset the controller',
        steps: [
          'Do a hardware reset, as the controller’s manual describes.',
          'Remove the controller in your phone’s Bluetooth settings.',
          'Connect again in Prowlight.',
          'Set a new code under “Pairing code” on Device.',
        ],
        paragraphs: [
          'Your favorites, combos and slots stay on your phone. You may need to write the boot sequence again.',
        ],
      },
    ],
  },
  'failed-update': {
    title: 'A failed update',
    summary: 'When new firmware doesn’t install',
    keywords: 'download verify transfer upgrade battery stuck file check',
    sections: [
      {
        heading: 'Try again',
        steps: [
          'Park, and leave the car’s power on.',
          'Charge your phone to at least 30%.',
          'Stay close to the controller, with Prowlight open.',
          'Open Firmware on Device and tap “Retry”. The transfer starts from the beginning.',
        ],
        paragraphs: [
          'The controller keeps its current version until the whole update has arrived, and returns to it if the new one doesn’t start.',
        ],
      },
      {
        heading: 'What the messages mean',
        paragraphs: [
          '“No internet; try later”: the download needs Wi-Fi or mobile data.',
          '“File check failed”: the download was damaged, so nothing was sent to the controller.',
          '“Updates are unavailable”: this controller can’t be updated over Bluetooth, or this version of Prowlight can’t download firmware.',
        ],
      },
      {
        heading: 'If the controller doesn’t come back',
        paragraphs: [
          'Wait a few minutes. Then switch its power off and on, and connect again. Firmware shows which version it runs.',
        ],
      },
    ],
  },
} satisfies Partial<HelpArticles>;
