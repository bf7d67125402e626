import {SvgXml} from 'react-native-svg';
import {LOGO_DRAWING} from '../../../assets/drawings/logoDrawing';

interface LogoProps {
  size: number;
}

export function Logo({size}: LogoProps) {
  return <SvgXml xml={LOGO_DRAWING} width={size} height={size} />;
}
