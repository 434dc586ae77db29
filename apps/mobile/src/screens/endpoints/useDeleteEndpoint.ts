import type { Endpoint } from '@noria/core/records/endpoint'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useService } from '../../hooks/useService'

/** Returns a function that asks first, and resolves with true if the endpoint was deleted. */
export function useDeleteEndpoint(): (endpoint: Endpoint) => Promise<boolean> {
  const { endpoints } = useService()
  const { askToConfirm } = useDialogs()
  return ({ id, name }) =>
    askToConfirm({
      title: `Delete “${name}”?`,
      message:
        'Shortcuts that use this endpoint will fail. Its buckets and files stay on the server.',
      confirmLabel: 'Delete endpoint',
      action: () => endpoints.deleteEndpoint(id),
      successMessage: 'Endpoint deleted',
    })
}
