import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFiles = {
    Poppins_400Regular,
    Poppins_600SemiBold,
    SpaceMono_700Bold,
    ...Ionicons.font,
};
