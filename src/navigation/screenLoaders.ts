import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from './routes';

type ScreenLoaders = { [Name in RouteName]?: () => ComponentType<ScreenProps<Name>> };

/** A screen's modules are evaluated when it first opens, which keeps them out of the launch. */
export const SCREEN_LOADERS: ScreenLoaders = {
  Home: () => require('../components/home/HomeScreen').HomeScreen,
  Download: () => require('../components/packs/DownloadScreen').DownloadScreen,
  Glossary: () => require('../components/glossary/GlossaryScreen').GlossaryScreen,
  GlossaryEntry: () => require('../components/glossary/GlossaryEntryScreen').GlossaryEntryScreen,
  Favourites: () => require('../components/favourites/FavouritesScreen').FavouritesScreen,
  ToolPuzzle: () => require('../components/games/toolPuzzle/ToolPuzzleScreen').ToolPuzzleScreen,
};
