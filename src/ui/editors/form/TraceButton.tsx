import Route from 'lucide-react-native/icons/route';
import type { JSX } from 'react';

import type { ItemRef } from '../../../domain/model/document';
import { IconButton } from '../../components/IconButton';
import { useAppNavigator } from '../../navigation/routes';

export function TraceButton({ item }: { readonly item: ItemRef }): JSX.Element {
  const navigator = useAppNavigator();
  return <IconButton icon={Route} label="Trace" onPress={() => navigator.navigate('ItemTrace', { item })} />;
}
