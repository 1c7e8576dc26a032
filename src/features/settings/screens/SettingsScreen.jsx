import { useGetCompanyQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { ListSkeleton, MenuGroup, MenuRow, ScrollContent } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { CompanyLogo } from '../components/CompanyLogo';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice';
import { SettingsPage } from '../components/SettingsPage';
import { getSettingsGroups } from '../settingsGroups';

export function SettingsScreen({ navigation }) {
  const query = useGetCompanyQuery();
  const skeleton = (
    <ScrollContent>
      <ListSkeleton />
    </ScrollContent>
  );

  return (
    <SettingsPage large title="Settings">
      <QueryView query={query} skeleton={skeleton}>
        {(company) => (
          <ScrollContent onRefresh={query.refetch}>
            <ReadOnlyNotice />
            <MenuGroup>
              <MenuRow
                title={company.name}
                subtitle="Profile, logo and time zone"
                leading={<CompanyLogo logo={company.logo} size={56} />}
                onPress={() => navigation.navigate(ROUTES.CompanyProfile)}
              />
            </MenuGroup>
            {getSettingsGroups(company).map((group) => (
              <MenuGroup key={group.title} title={group.title}>
                {group.rows.map(({ title, subtitle, icon, route }) => (
                  <MenuRow
                    key={route}
                    title={title}
                    subtitle={subtitle}
                    icon={icon}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </MenuGroup>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </SettingsPage>
  );
}
