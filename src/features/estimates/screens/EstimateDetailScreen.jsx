import { useGetEstimateQuery, useListInvoicesQuery } from '../../../api/api';
import { combineQueries } from '../../../api/combineQueries';
import { QueryView } from '../../../api/QueryView';
import { HeroSkeleton, Screen, ScreenHeader } from '../../../design-system';
import { EstimateDetail } from '../components/EstimateDetail';

export function EstimateDetailScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const query = combineQueries({
    estimate: useGetEstimateQuery({ id: estimateId }),
    invoices: useListInvoicesQuery({ estimateId }),
  });
  const loadedEstimate = query.currentData?.estimate;

  return (
    <Screen>
      <ScreenHeader
        title={loadedEstimate ? `Estimate #${loadedEstimate.number}` : 'Estimate'}
        subtitle={loadedEstimate?.client.name}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {({ estimate, invoices }) => (
          <EstimateDetail
            estimate={estimate}
            invoice={invoices.items.find(({ status }) => status !== 'void')}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
