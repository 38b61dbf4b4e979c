import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HELP_ARTICLES } from '../../../src/data/help/helpArticles';
import { enterText, openFromMenu, pressButton, renderApp } from '../../support/app';

beforeEach(async () => {
  await renderApp();
  await openFromMenu('Help');
});

it('lists every article', () => {
  const titles = Object.values(HELP_ARTICLES).map(({ title }) => title);
  expect(titles.filter((title) => screen.queryByText(title))).toEqual(titles);
});

it('opens an article from the search results', async () => {
  await enterText('Search help', 'password');
  expect(screen.getByText('1 article')).toBeOnTheScreen();
  await pressButton(/^Forgotten pairing code/);
  expect(screen.getByText(/Do a hardware reset/)).toBeOnTheScreen();
});

it('returns to all articles from a search without results', async () => {
  await enterText('Search help', 'carburettor');
  await pressButton('Show all articles');
  expect(screen.getByText('Getting started')).toBeOnTheScreen();
});

it('shows the car display steps of this platform', async () => {
  await pressButton(/^Your car’s display/);
  const expectedText = Platform.OS === 'ios' ? /then CarPlay/ : /open Android Auto/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('leads from an article to its screen', async () => {
  await pressButton(/^Counting your LEDs/);
  await pressButton('Open Vehicle');
  expect(screen.getByRole('heading', { name: 'Vehicle' })).toBeOnTheScreen();
});
