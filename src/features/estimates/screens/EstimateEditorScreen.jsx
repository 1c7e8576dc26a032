import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetEstimateQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { Notice, Screen, ScreenHeader } from '../../../design-system';
import { DocumentEditor } from '../../documents/components/editor/DocumentEditor';
import { EditorSkeleton } from '../../documents/components/editor/EditorSkeleton';
import { useEditorData } from '../../documents/hooks/useEditorData';
import { SeasonFields } from '../../seasons/components/SeasonFields';
import { DesignsField } from '../components/DesignsField';
import { ESTIMATE_KIND } from '../estimateKind';
import { useOpportunityLookup } from '../hooks/useOpportunityLookup';

function getNoticeMessage(source, isChange) {
  if (!source || source.status === 'draft') return null;
  if (isChange) {
    return `Replaces estimate #${source.number} once the client signs it. Jobs and payments carry over.`;
  }
  if (source.status === 'approved') return "This estimate is signed and can't be changed.";
  return 'This proposal was already sent. The client sees your edits as soon as you save.';
}

function getTitle({ estimateId, supersedesEstimateId }) {
  if (estimateId) return 'Edit estimate';
  return supersedesEstimateId ? 'Change estimate' : 'New estimate';
}

export function EstimateEditorScreen({ navigation, route }) {
  // A screen that returns here with a line can replace the params, so the first ones are kept.
  const [params] = useState(route.params ?? {});
  const { estimateId, supersedesEstimateId, opportunityId } = params;
  const sourceId = estimateId ?? supersedesEstimateId;
  const sourceQuery = useGetEstimateQuery(sourceId ? { id: sourceId } : skipToken);
  const query = useEditorData(sourceQuery, params);
  const findOpportunityId = useOpportunityLookup(opportunityId);
  const source = sourceQuery.currentData;
  const noticeMessage = getNoticeMessage(source, Boolean(supersedesEstimateId));

  async function getCreateFields(values) {
    if (supersedesEstimateId) return { supersedesEstimateId };
    return { opportunityId: await findOpportunityId(values) };
  }

  return (
    <Screen>
      <ScreenHeader
        title={getTitle(params)}
        subtitle={source && `Estimate #${source.number}`}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<EditorSkeleton />}>
        {(data) => (
          <DocumentEditor
            kind={ESTIMATE_KIND}
            data={{ ...data, season: params.season }}
            isEditing={Boolean(estimateId)}
            notice={noticeMessage && <Notice message={noticeMessage} />}
            getCreateFields={getCreateFields}
            renderAttachments={(control) => <DesignsField control={control} />}
            renderExtraFields={(control) => (
              <SeasonFields
                control={control}
                isSeasonFixed={Boolean(supersedesEstimateId ?? source?.supersedesEstimateId)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
