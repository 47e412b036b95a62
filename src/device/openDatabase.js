// Only named databases have an atomic `setMany` on both platforms.
export { createAsyncStorage as openDatabase } from '@react-native-async-storage/async-storage';
