import { View } from 'react-native';

/** A FlashList's `CellRendererComponent`. Phones' screen readers go by position, so there it is a plain view. */
export const ListCell = View;
