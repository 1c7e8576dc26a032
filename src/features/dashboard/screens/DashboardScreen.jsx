import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { useGetDashboardQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { MenuGroup, MenuRow, MetricTile, Screen, ScrollContent } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { STAGES } from '../../pipeline/stages';
import { DashboardHeader } from '../components/DashboardHeader';

export function DashboardScreen({ navigation }) {
  const query = useGetDashboardQuery();
  return (
    <Screen>
      <DashboardHeader />
      <QueryView query={query}>
        {(dashboard) => (
          <ScrollContent onRefresh={query.refetch}>
            <View style={{ flexDirection: 'row' }}>
              <MetricTile
                label="Outstanding balance"
                value={formatCurrency(dashboard.outstandingBalance)}
                icon={Wallet}
                onPress={() => navigation.navigate(ROUTES.Invoices, { status: 'unpaid' })}
              />
            </View>
            <MenuGroup title="Pipeline">
              {STAGES.map(({ value, label, icon, tone }) => (
                <MenuRow
                  key={value}
                  title={label}
                  icon={icon}
                  tone={tone}
                  value={dashboard.pipelineCounts[value]}
                />
              ))}
            </MenuGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
