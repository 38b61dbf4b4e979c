import { MAX_BACKUP_SIZE_MIB } from '../../domain/backup/backupLimits';
import type { HelpArticles } from '../../domain/helpArticle';
import { LED_COUNT_RANGE, MAX_COMBO_COUNT, MAX_CUSTOM_EFFECT_COUNT } from '../../domain/limits';

export const SETUP_ARTICLES = {
  'getting-started': {
    title: 'Getting started',
    summary: 'From a new install to a lit car',
    keywords: 'setup begin first how',
    sections: [
      {
        heading: 'Light up your car',
        steps: [
          'Park, and switch the car on so that the controller has power.',
          'In Settings, open Vehicle. Choose your model and the zones your kit has.',
          'Open Device, tap “Scan for controllers” and choose yours.',
          'Open Library, tap an effect and tap “Apply”.',
        ],
      },
      {
        heading: 'Find your way around',
        paragraphs: [
          'The round button at the bottom of Home opens Library, Creator, Device, Settings and Help. The bar beside it shows the connection, and turns the lights on and off.',
          'Prowlight reconnects by itself whenever it’s open near the car.',
        ],
      },
      {
        heading: 'Away from the car',
        paragraphs: [
          'You can browse effects, pick favorites and build combos with no controller and no internet.',
        ],
      },
    ],
  },
  'counting-leds': {
    title: 'Counting your LEDs',
    summary: 'Make effects fit each strip exactly',
    keywords: 'how many zones vehicle model length wiring order direction dark backwards',
    sections: [
      {
        heading: 'Why it matters',
        paragraphs: [
          'Your strips are wired as one chain. A wrong count in one zone shifts every zone after it, so colours spill over or a strip stays partly dark. The counts that come with a model are only estimates.',
        ],
      },
      {
        heading: 'Let the car show you',
        steps: [
          'Connect the controller and open Vehicle in Settings.',
          'Under “Installed zones”, select the strips you have.',
          'Drag the zones into the order of the wiring. Zone 1 plugs into the controller.',
          'Tap zone 1, then “Test zone”. Its first LED turns green and its last turns red.',
          'Move the red marker until the red LED is the very last one on the strip.',
          'Tap “Done”, and repeat for each zone in order.',
        ],
      },
      {
        heading: 'If it still looks wrong',
        paragraphs: [
          'If green and red are at the opposite ends from the picture, turn on “Reverse direction”.',
          `A zone can have up to ${LED_COUNT_RANGE.max} LEDs. The controller also has a limit for all zones together, which Device shows.`,
        ],
      },
    ],
  },
  backup: {
    title: 'Backups and saved data',
    summary: 'Move to a new phone or share a combo',
    keywords: 'export import restore transfer file storage damaged lost',
    sections: [
      {
        heading: 'Move to a new phone',
        steps: [
          'On the old phone, open Backup in Settings and tap “Export backup”. Save the file, or send it to yourself.',
          'On the new phone, save the file. Then open Backup and tap “Import a file”.',
          'Check what will be added and tap “Import”.',
          'Tap “Choose now” and pick your vehicle. Then connect to the controller.',
        ],
        paragraphs: [
          'Where the file differs from what you have, yours stays unless you choose “Replace mine”. Importing a file twice adds nothing.',
        ],
      },
      {
        heading: 'Share one combo',
        paragraphs: [
          'Open a saved combo and tap “Share”. The file includes its custom effects and your colours, and is imported like a backup.',
        ],
      },
      {
        heading: 'If a file is refused',
        paragraphs: [
          `A file that is cut off or damaged needs exporting or downloading again. One from a newer Prowlight needs an app update. A file can be up to ${MAX_BACKUP_SIZE_MIB} MB.`,
          `A phone holds up to ${MAX_COMBO_COUNT} combos and ${MAX_CUSTOM_EFFECT_COUNT} custom effects. If the file would pass that, delete some first.`,
        ],
      },
      {
        heading: 'Problem with saved data',
        paragraphs: [
          'If saved data was damaged, Prowlight keeps everything it can read. Import a backup to bring back the rest.',
          'If data couldn’t be read, or is from a newer Prowlight, it’s left untouched. Restart or update the app. Don’t reinstall, which erases it.',
        ],
      },
    ],
  },
  safety: {
    title: 'Safety and local rules',
    summary: 'Before you fit or switch on lights',
    keywords: 'law regulations driving epilepsy strobe flashing parked',
    sections: [
      {
        heading: 'Park first',
        paragraphs: [
          'Set up, preview and update only when the car is parked somewhere safe. A preview or a zone test changes the real lights at once.',
        ],
      },
      {
        heading: 'Check your local rules',
        paragraphs: [
          'Rules on the colour, position and movement of a vehicle’s lights differ from place to place. Some restrict fitting a lamp at all, even if it’s off or the car is parked.',
          'Prowlight can’t tell you what applies to you. Ask your road authority, and check again before you drive in another country or state.',
        ],
      },
      {
        heading: 'Flashing and moving light',
        paragraphs: [
          'No effect flashes more than three times a second, but any moving light can distract other road users or affect people who are sensitive to it. Never use a strobe while driving, and never imitate emergency lights.',
          'Tap any animated car in the app to pause it. With your phone set to reduce motion, it stays still until you play it.',
        ],
      },
    ],
  },
} satisfies Partial<HelpArticles>;
