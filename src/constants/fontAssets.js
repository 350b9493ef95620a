import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

/** The bundled font files by family name. `theme.fonts` gives each its role. */
export const FONT_ASSETS = { Fredoka_600SemiBold, Nunito_600SemiBold, Nunito_800ExtraBold };
