import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, role = 'checkbox', ...text }: Props & { role?: 'checkbox' | 'radio' }) {
  const colors = useColors();
  const mark = (
    <View
      style={{
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: role === 'radio' ? 12 : 4,
        borderColor: checked ? colors.accent : colors.outline,
        backgroundColor: checked ? colors.accent : undefined,
      }}
    >
      {checked && <Icon glyph={Check} color="onAccent" size={16} />}
    </View>
  );
  return <ListRow {...text} leading={mark} control={{ role, checked }} onPress={() => onChange(!checked)} />;
}

export function SwitchRow({ checked, onChange, ...text }: Props) {
  const colors = useColors();
  const mark = (
    <View
      style={{
        width: 48,
        padding: 3,
        borderRadius: 14,
        alignItems: checked ? 'flex-end' : 'flex-start',
        backgroundColor: checked ? colors.accent : colors.outline,
      }}
    >
      <View style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: colors.ground }} />
    </View>
  );
  return <ListRow {...text} trailing={mark} control={{ role: 'switch', checked }} onPress={() => onChange(!checked)} />;
}
