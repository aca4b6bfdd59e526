import { Tabs } from 'expo-router';
import { TAB_NAMES, TabBar } from '../../../components/shell/TabBar';

export default function TabsLayout() {
    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            {TAB_NAMES.map((name) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}
