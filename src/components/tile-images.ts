import type { ImageSourcePropType } from 'react-native';

import type { Tile } from '@/domain/tiles/tile';

import image0m from '../../assets/tiles/0m.png';
import image0p from '../../assets/tiles/0p.png';
import image0s from '../../assets/tiles/0s.png';
import image1m from '../../assets/tiles/1m.png';
import image1p from '../../assets/tiles/1p.png';
import image1s from '../../assets/tiles/1s.png';
import image1z from '../../assets/tiles/1z.png';
import image2m from '../../assets/tiles/2m.png';
import image2p from '../../assets/tiles/2p.png';
import image2s from '../../assets/tiles/2s.png';
import image2z from '../../assets/tiles/2z.png';
import image3m from '../../assets/tiles/3m.png';
import image3p from '../../assets/tiles/3p.png';
import image3s from '../../assets/tiles/3s.png';
import image3z from '../../assets/tiles/3z.png';
import image4m from '../../assets/tiles/4m.png';
import image4p from '../../assets/tiles/4p.png';
import image4s from '../../assets/tiles/4s.png';
import image4z from '../../assets/tiles/4z.png';
import image5m from '../../assets/tiles/5m.png';
import image5p from '../../assets/tiles/5p.png';
import image5s from '../../assets/tiles/5s.png';
import image5z from '../../assets/tiles/5z.png';
import image6m from '../../assets/tiles/6m.png';
import image6p from '../../assets/tiles/6p.png';
import image6s from '../../assets/tiles/6s.png';
import image6z from '../../assets/tiles/6z.png';
import image7m from '../../assets/tiles/7m.png';
import image7p from '../../assets/tiles/7p.png';
import image7s from '../../assets/tiles/7s.png';
import image7z from '../../assets/tiles/7z.png';
import image8m from '../../assets/tiles/8m.png';
import image8p from '../../assets/tiles/8p.png';
import image8s from '../../assets/tiles/8s.png';
import image9m from '../../assets/tiles/9m.png';
import image9p from '../../assets/tiles/9p.png';
import image9s from '../../assets/tiles/9s.png';

export const TILE_IMAGES: Record<Tile, ImageSourcePropType> = {
  '0m': image0m,
  '1m': image1m,
  '2m': image2m,
  '3m': image3m,
  '4m': image4m,
  '5m': image5m,
  '6m': image6m,
  '7m': image7m,
  '8m': image8m,
  '9m': image9m,
  '0p': image0p,
  '1p': image1p,
  '2p': image2p,
  '3p': image3p,
  '4p': image4p,
  '5p': image5p,
  '6p': image6p,
  '7p': image7p,
  '8p': image8p,
  '9p': image9p,
  '0s': image0s,
  '1s': image1s,
  '2s': image2s,
  '3s': image3s,
  '4s': image4s,
  '5s': image5s,
  '6s': image6s,
  '7s': image7s,
  '8s': image8s,
  '9s': image9s,
  '1z': image1z,
  '2z': image2z,
  '3z': image3z,
  '4z': image4z,
  '5z': image5z,
  '6z': image6z,
  '7z': image7z,
};
