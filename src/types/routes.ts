import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What the listener reached for. */
export type PaywallReason = 'books' | 'voices' | 'readAlong' | 'turbo' | 'appearance';

export type TabRoutes = {
  Library: undefined;
  Discover: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BookDetail: { bookId: string };
  BookSearch: { bookId: string };
  Bookmarks: { bookId: string };
  /** Shows the player's open book. */
  Player: undefined;
  /** Chooses that book's voice, or without one the voice for new books. */
  VoicePicker: { bookId: string } | undefined;
  Paywall: { reason: PaywallReason } | undefined;
  Appearance: undefined;
  SavedAudio: undefined;
  Respellings: undefined;
  Legal: { page: 'privacy' | 'terms' | 'licences' };
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;
