import SquarePen from 'lucide-react-native/icons/square-pen';
import { useDispatch, useSelector } from 'react-redux';
import { useGetAssistantQuery } from '../../../api/api';
import {
  createThemedStyles,
  IconButton,
  Screen,
  ScreenHeader,
  useBottomInset,
  usePlatformViews,
} from '../../../design-system';
import { chatCleared, selectExchanges } from '../assistantSlice';
import { QuestionBar } from '../components/QuestionBar';
import { Transcript } from '../components/Transcript';
import { Welcome } from '../components/Welcome';

export function AssistantScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { KeyboardAvoidingView } = usePlatformViews();
  const bottomInset = useBottomInset();
  const query = useGetAssistantQuery();
  const exchanges = useSelector(selectExchanges);
  const hasExchanges = exchanges.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title="Ask Assistant"
        onBack={navigation.goBack}
        actions={
          hasExchanges && (
            <IconButton icon={SquarePen} label="New chat" onPress={() => dispatch(chatCleared())} />
          )
        }
      />
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.chat}
      >
        {hasExchanges ? <Transcript exchanges={exchanges} /> : <Welcome query={query} />}
        <QuestionBar suggestions={hasExchanges ? query.data?.suggestions : undefined} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chat: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
}));
