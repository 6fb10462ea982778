export { Fraunces_600SemiBold as display } from "@expo-google-fonts/fraunces/600SemiBold";
export { Inter_400Regular as body } from "@expo-google-fonts/inter/400Regular";
export { Inter_600SemiBold as strong } from "@expo-google-fonts/inter/600SemiBold";
