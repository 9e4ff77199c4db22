import { registerRootComponent } from 'expo';
import { Text } from 'react-native';

// The floor that the benchmark measures Rebond's start against.
registerRootComponent(() => <Text testID="blank">Blank</Text>);
