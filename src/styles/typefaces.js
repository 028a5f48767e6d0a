import regular from '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf';
import bold from '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf';

export const REGULAR = 'DMSans_400Regular';
export const BOLD = 'DMSans_700Bold';

export const TYPEFACE_FILES = { [REGULAR]: regular, [BOLD]: bold };
