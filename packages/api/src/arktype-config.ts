import { configure } from 'arktype/config';

// arktype keeps undeclared keys by default, which would let a response leak a column.
configure({ onUndeclaredKey: 'delete' });
