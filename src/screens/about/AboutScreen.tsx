import Constants from 'expo-constants';

import { EmptyState, MenuGroup, MenuRow } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import type { RootScreenProps } from '@/navigation/routes';

const CREDITS = [
  {
    title: 'Thread colours',
    text: 'Colour data: craft-color-codes by MakeBead (https://makebead.com), CC BY 4.0, modified, with values from go-cross-stitch (MIT). DMC is a trademark of its owner, who does not endorse this app.',
  },
  { title: 'Free patterns', text: 'Original designs by Crosslet, free to stitch.' },
  { title: 'The OXS format', text: 'Open Cross Stitch is published by Ursa Software.' },
  {
    title: 'Typefaces and icons',
    text: 'Manrope, Work Sans, Playfair Display and Noto Sans Symbols 2 (SIL Open Font Licence 1.1). Ionicons (MIT).',
  },
];

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen header={<StackHeader title="About" />}>
      <EmptyState isCompact motif="tulips" title="Crosslet" message={version && `Version ${version}`} />
      <MenuGroup>
        <MenuRow
          icon="document-text-outline"
          title="Terms of use"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <MenuRow
          icon="lock-closed-outline"
          title="Privacy notice"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </MenuGroup>
      <MenuGroup title="Credits">
        {CREDITS.map(({ title, text }) => (
          <MenuRow key={title} title={title} subtitle={text} />
        ))}
      </MenuGroup>
    </ScrollScreen>
  );
}
