package app.twopurse.widgets;

import android.Manifest;
import android.content.Context;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the widgets' pictures to the system's widget hosts and to the chosen home screen alone. */
public class PrivateWidgetImages extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!callerShowsWidgets()) {
      throw new FileNotFoundException("Only the home screen may read a widget.");
    }
    return super.openFile(uri, mode);
  }

  private boolean callerShowsWidgets() {
    Context context = getContext();
    if (context.checkCallingOrSelfPermission(Manifest.permission.BIND_APPWIDGET)
        == PackageManager.PERMISSION_GRANTED) {
      return true;
    }
    Intent goHome = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo home =
        context.getPackageManager().resolveActivity(goHome, PackageManager.MATCH_DEFAULT_ONLY);
    return home != null && home.activityInfo.packageName.equals(getCallingPackage());
  }
}
