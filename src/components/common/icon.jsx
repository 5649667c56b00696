// Metro does not tree-shake, so each icon is imported from its own module.
import Archive from 'lucide-react-native/icons/archive'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Calendar from 'lucide-react-native/icons/calendar'
import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Clock from 'lucide-react-native/icons/clock'
import Contrast from 'lucide-react-native/icons/contrast'
import Dice3 from 'lucide-react-native/icons/dice-3'
import Disc3 from 'lucide-react-native/icons/disc-3'
import Droplet from 'lucide-react-native/icons/droplet'
import FileX from 'lucide-react-native/icons/file-x'
import Hash from 'lucide-react-native/icons/hash'
import Info from 'lucide-react-native/icons/info'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Library from 'lucide-react-native/icons/library'
import Lock from 'lucide-react-native/icons/lock'
import Menu from 'lucide-react-native/icons/menu'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import Settings2 from 'lucide-react-native/icons/settings-2'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import Zap from 'lucide-react-native/icons/zap'
import ZapOff from 'lucide-react-native/icons/zap-off'
import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'

const ICONS = {
  archive: Archive,
  'arrow-down-to-line': ArrowDownToLine,
  'arrow-up-from-line': ArrowUpFromLine,
  'arrow-up-right': ArrowUpRight,
  bookmark: Bookmark,
  calendar: Calendar,
  camera: Camera,
  'camera-off': CameraOff,
  'chart-no-axes-column': ChartNoAxesColumn,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  clock: Clock,
  contrast: Contrast,
  'dice-3': Dice3,
  'disc-3': Disc3,
  droplet: Droplet,
  'file-x': FileX,
  hash: Hash,
  info: Info,
  'layout-grid': LayoutGrid,
  library: Library,
  lock: Lock,
  menu: Menu,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  'scan-barcode': ScanBarcode,
  search: Search,
  'search-x': SearchX,
  'settings-2': Settings2,
  trash: Trash,
  'triangle-alert': TriangleAlert,
  'wifi-off': WifiOff,
  x: X,
  zap: Zap,
  'zap-off': ZapOff
}

/** A decorative icon. `name` is a Lucide icon name and `color` is a role token. */
export const Icon = memo(function Icon ({ name, size = 20, color = 'foreground' }) {
  const theme = useTheme()
  const LucideIcon = ICONS[name]
  return (
    <LucideIcon
      aria-hidden
      absoluteStrokeWidth
      color={theme[color]}
      size={size}
      strokeLinecap='square'
      strokeLinejoin='miter'
      strokeWidth={1.5}
      style={styles.icon}
    />
  )
})

const styles = StyleSheet.create({
  icon: { flexShrink: 0 }
})
