import { FlashList } from '@shopify/flash-list';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

test('Skia draws real pixels', () => {
  const surface = Skia.Surface.Make(1, 1);

  surface.getCanvas().drawColor(Skia.Color('red'));

  const pixelFormat = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  expect([...surface.makeImageSnapshot().readPixels(0, 0, pixelFormat)]).toEqual([255, 0, 0, 255]);
});

test('FlashList renders its rows', async () => {
  render(<FlashList data={['310', '321']} renderItem={({ item }) => <Text>{item}</Text>} />);

  expect(await screen.findByText('321')).toBeOnTheScreen();
});
