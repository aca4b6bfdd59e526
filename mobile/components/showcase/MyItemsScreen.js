import { myItemPages } from '../../api/listings';
import { MyListings } from '../listings/MyListings';
import { ItemTile, TILE_GRID } from './ItemTile';

export function MyItemsScreen() {
    return (
        <MyListings
            kind="showcase"
            icon="pricetags"
            pages={myItemPages}
            renderItem={(item) => <ItemTile item={item} />}
            {...TILE_GRID}
        />
    );
}
