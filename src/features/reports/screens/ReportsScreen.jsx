import { MenuGroup, MenuRow, Screen, ScreenHeader, ScrollContent } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { REPORTS } from '../definitions';

const GROUPS = [
  { title: 'Money', reportNames: ['revenue', 'aging', 'sales-tax'] },
  { title: 'Sales and crews', reportNames: ['win-rate', 'crew-hours'] },
];

export function ReportsScreen({ navigation }) {
  function renderRow(reportName) {
    const { title, subtitle, icon, tone } = REPORTS[reportName];
    return (
      <MenuRow
        key={reportName}
        title={title}
        subtitle={subtitle}
        icon={icon}
        tone={tone}
        onPress={() => navigation.navigate(ROUTES.Report, { reportName })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader large title="Reports" onBack={navigation.goBack} />
      <ScrollContent>
        {GROUPS.map(({ title, reportNames }) => (
          <MenuGroup key={title} title={title}>
            {reportNames.map(renderRow)}
          </MenuGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
