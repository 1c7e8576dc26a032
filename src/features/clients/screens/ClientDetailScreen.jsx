import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useGetClientQuery } from '../../../api/api';
import { getTagsForEntity } from '../../../api/cacheTags';
import { QueryView } from '../../../api/QueryView';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import {
  createThemedStyles,
  HeroSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  TabStrip,
} from '../../../design-system';
import { ClientHeaderActions } from '../components/ClientHeaderActions';
import { ClientHero } from '../components/ClientHero';
import { CLIENT_TABS } from '../components/clientTabs';

const REFRESHED_TAGS = [...getTagsForEntity('client'), 'payments'];
const TAB_STRIP_INDEX = 1;

function ClientContent({ client, onRefresh, onHeroHiddenChange }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [heroHeight, setHeroHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [tabValue, setTabValue] = useState(CLIENT_TABS[0].value);
  const { Content } = CLIENT_TABS.find((tab) => tab.value === tabValue);

  function selectTab(value) {
    setTabValue(value);
    scrollRef.current.scrollTo({ y: heroHeight, animated: !isMotionReduced });
  }

  return (
    <ScrollContent
      ref={scrollRef}
      padded={false}
      gap={0}
      stickyHeaderIndices={[TAB_STRIP_INDEX]}
      // Any tab can scroll to the top, so the strip stays still when the content changes.
      contentStyle={{ minHeight: heroHeight + viewportHeight }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        onHeroHiddenChange(nativeEvent.contentOffset.y > heroHeight / 2)
      }
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onRefresh={onRefresh}
    >
      <View onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}>
        <ClientHero client={client} onPressBalance={() => selectTab('invoices')} />
      </View>
      <TabStrip tabs={CLIENT_TABS} value={tabValue} onChange={selectTab} />
      <View style={styles.tabContent}>
        <Content client={client} onSelectTab={selectTab} />
      </View>
    </ScrollContent>
  );
}

export function ClientDetailScreen({ navigation, route }) {
  const query = useGetClientQuery({ id: route.params.clientId });
  const refreshQueries = useRefreshWithTags(query, REFRESHED_TAGS);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const loadedClient = query.currentData;

  return (
    <Screen>
      <ScreenHeader
        title={isHeroHidden ? loadedClient?.name : 'Client'}
        onBack={navigation.goBack}
        actions={loadedClient && <ClientHeaderActions client={loadedClient} />}
      />
      <QueryView query={query} skeleton={<HeroSkeleton isCentered />}>
        {(client) => (
          <ClientContent
            key={client.id}
            client={client}
            onRefresh={refreshQueries}
            onHeroHiddenChange={setIsHeroHidden}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
